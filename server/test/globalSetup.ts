import { createTemporaryDatabase, dropDatabase } from '../scripts/databases.ts';

export default async function setUpTemplateDatabase({ provide }) {
  const templateDatabaseUrl = await createTemporaryDatabase('template');
  provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
