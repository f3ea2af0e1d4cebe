import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import type { FormField, FormValues } from '../../src/state/api/generated/endpoints.ts';
import {
  createRandomGenerator,
  getRelativeDate,
  getRelativeTimestamp,
  type SeedMember,
  type SeedTeam,
} from './seedContext.mts';

const VEHICLES = ['Van 1', 'Van 2', 'Van 3', 'Box truck'];
const SUPPLIERS = ['Baltic Timber', 'Nordic Fasteners', 'Kraft Packaging'];

const VEHICLE_FIELDS: FormField[] = [
  {
    key: 'vehicle',
    label: 'Vehicle',
    type: 'choice',
    required: true,
    options: VEHICLES.slice(0, 3),
  },
  { key: 'odometer', label: 'Odometer (km)', type: 'number', required: true },
  { key: 'date', label: 'Date of check', type: 'date' },
  { key: 'lights', label: 'Lights work', type: 'checkbox' },
  { key: 'damage', label: 'Damage', type: 'photo' },
];

async function createDraft(admin: SeedMember, name: string, fields: FormField[]): Promise<string> {
  const id = randomUUID();
  await requireSuccess(admin.post('/forms/templates', { id, name, fields }));
  return `/forms/templates/${id}`;
}

async function publishTemplate(
  admin: SeedMember,
  name: string,
  fields: FormField[],
): Promise<string> {
  const path = await createDraft(admin, name, fields);
  await requireSuccess(admin.post(`${path}/publish`));
  return path;
}

function submitForm(
  member: SeedMember,
  path: string,
  daysAgo: number,
  values: FormValues,
  templateVersion = 1,
): Promise<unknown> {
  const at = getRelativeTimestamp(-daysAgo);
  return requireSuccess(
    member.post(`${path}/submissions`, { id: randomUUID(), templateVersion, values, at }),
  );
}

async function uploadDamagePhoto(member: SeedMember): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([await readFile(new URL('van-damage.jpg', import.meta.url))]));
  return (await requireSuccess(member.post('/archive/uploads', body))).fileRef;
}

async function seedVehicleChecks({ admin, staff, driver }: SeedTeam): Promise<void> {
  const getRandomInteger = createRandomGenerator(71);
  const path = await publishTemplate(admin, 'Vehicle check', VEHICLE_FIELDS.slice(0, 4));
  await requireSuccess(admin.patch(path, { fields: VEHICLE_FIELDS }));
  await requireSuccess(admin.post(`${path}/publish`));
  for (let index = 0; index < 90; index++) {
    const daysAgo = index * 4 + 0.04;
    const values = {
      vehicle: `Van ${((index + 1) % 3) + 1}`,
      odometer: 48_000 - index * 310 + getRandomInteger(0, 200),
      date: getRelativeDate(-daysAgo),
      lights: index % 11 !== 5,
      damage: index === 0 ? await uploadDamagePhoto(driver) : null,
    };
    await submitForm(index % 4 === 1 ? staff : driver, path, daysAgo, values, index < 40 ? 2 : 1);
  }
  const fields = VEHICLE_FIELDS.map(field =>
    field.options ? { ...field, options: VEHICLES } : field,
  );
  await requireSuccess(admin.patch(path, { fields }));
}

async function seedDeliveries({ admin, staff }: SeedTeam): Promise<void> {
  const getRandomInteger = createRandomGenerator(72);
  const path = await publishTemplate(admin, 'Goods received', [
    { key: 'supplier', label: 'Supplier', type: 'choice', required: true, options: SUPPLIERS },
    { key: 'pallets', label: 'Pallets', type: 'number', required: true },
    { key: 'complete', label: 'Matches the delivery note', type: 'checkbox' },
    { key: 'remarks', label: 'Remarks', type: 'text' },
  ]);
  await requireSuccess(admin.patch(path, { everyoneSeesSubmissions: true }));
  for (let index = 0; index < 36; index++) {
    const complete = index % 7 !== 2;
    await submitForm(staff, path, index * 10 + 2, {
      supplier: SUPPLIERS[index % SUPPLIERS.length] ?? null,
      pallets: getRandomInteger(1, 9),
      complete,
      remarks: complete ? null : 'One carton short. The driver signed for it.',
    });
  }
}

async function seedOtherForms({ admin, driver }: SeedTeam): Promise<void> {
  const nearMissPath = await publishTemplate(admin, 'Near miss report', [
    { key: 'event', label: 'What happened?', type: 'text', required: true },
    { key: 'date', label: 'Date', type: 'date', required: true },
    { key: 'photo', label: 'Photo of the spot', type: 'photo' },
  ]);
  await submitForm(driver, nearMissPath, 19, {
    event: 'Ice on the loading ramp',
    date: getRelativeDate(-19),
  });

  const visitorPath = await publishTemplate(admin, 'Visitor log', [
    { key: 'visitor', label: 'Visitor', type: 'text', required: true },
    { key: 'vest', label: 'Given a safety vest', type: 'checkbox', required: true },
  ]);
  await submitForm(admin, visitorPath, 240, { visitor: 'Fire inspector', vest: true });
  await requireSuccess(admin.post(`${visitorPath}/retire`));

  await createDraft(admin, 'Closing checklist', [
    { key: 'gates', label: 'Gates are locked', type: 'checkbox', required: true },
    { key: 'forklift', label: 'Forklift is charging', type: 'checkbox' },
  ]);
}

export async function seedForms(team: SeedTeam): Promise<void> {
  await Promise.all([seedVehicleChecks, seedDeliveries, seedOtherForms].map(seed => seed(team)));
}
