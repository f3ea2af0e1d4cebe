import { difference } from 'es-toolkit';
import { runQuery } from '../../scripts/databases.ts';

async function findRecordViolations(databaseUrl, { companyId, ids }) {
  const violations = [];
  for (const [table, expectedIds] of Object.entries(ids)) {
    const { rows } = await runQuery(databaseUrl, `select id from ${table} where company_id = $1`, [
      companyId,
    ]);
    const storedIds = rows.map(row => row.id);
    violations.push(
      ...difference(expectedIds, storedIds).map(id => `${table} lacks acknowledged id ${id}`),
      ...difference(storedIds, expectedIds).map(id => `${table} has unexpected id ${id}`),
    );
  }
  return violations;
}

async function findTotalViolations(databaseUrl, { item, account, task, totals }) {
  const { rows } = await runQuery(
    databaseUrl,
    `select
       (select quantity from stock_items where id = $1) as item_quantity,
       (select sum(case type when 'issue' then -quantity else quantity end)
        from stock_movements where item_id = $1) as movement_sum,
       (select balance_minor from finance_accounts where id = $2) as account_balance,
       (select sum(change_minor) from finance_entries where account_id = $2) as entry_sum,
       (select sum(change_minor) from finance_monthly_totals where account_id = $2) as monthly_sum,
       (select revision from tasks where id = $3) as task_revision`,
    [item.id, account.id, task.id],
  );
  const expectedValues = {
    item_quantity: totals.quantity,
    movement_sum: totals.quantity,
    account_balance: totals.balanceMinor,
    entry_sum: totals.balanceMinor,
    monthly_sum: totals.balanceMinor,
    task_revision: totals.taskRevision,
  };
  return Object.entries(expectedValues)
    .filter(([name, expected]) => Number(rows[0][name]) !== expected)
    .map(([name, expected]) => `${name} is ${rows[0][name]}, expected ${expected}`);
}

async function findFileViolations(client, { fileContents }) {
  const violations = [];
  for (const [fileRef, expectedBytes] of fileContents) {
    const { status, body } = await client.get(`/archive/files/${fileRef}`);
    if (status !== 200 || !expectedBytes.equals(body)) {
      violations.push(`fileRef ${fileRef} does not return the uploaded bytes`);
    }
  }
  return violations;
}

/** Describes each difference between what is stored and what the server has acknowledged. */
export async function findViolations(databaseUrl, client, model) {
  return [
    ...(await findRecordViolations(databaseUrl, model)),
    ...(await findTotalViolations(databaseUrl, model)),
    ...(await findFileViolations(client, model)),
  ];
}
