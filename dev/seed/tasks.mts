import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import { getRelativeDate, getRelativeTimestamp, type SeedTeam } from './seedContext.mts';

const STATUS_PATHS = {
  todo: [],
  in_progress: ['in_progress'],
  done: ['in_progress', 'done'],
  cancelled: ['cancelled'],
};

interface SeedTask {
  title: string;
  description?: string;
  priority?: 'low' | 'high';
  status?: keyof typeof STATUS_PATHS;
  creator?: keyof SeedTeam;
  assignee?: keyof SeedTeam;
  dueDayOffset?: number;
  comments?: [author: keyof SeedTeam, hoursAgo: number, text: string][];
}

const CURRENT_TASKS: SeedTask[] = [
  {
    title: 'Repaint the loading bay lines',
    assignee: 'driver',
    dueDayOffset: -40,
    status: 'cancelled',
  },
  { title: 'Label the new shelving', priority: 'low' },
  { title: 'Renew the van insurance', creator: 'finance', assignee: 'admin', dueDayOffset: 12 },
  { title: 'Interview for the Saturday job', assignee: 'admin', dueDayOffset: 3 },
  {
    title: 'Agree new terms with Baltic Packaging',
    assignee: 'admin',
    dueDayOffset: 0,
    status: 'in_progress',
  },
  { title: 'File the VAT return', assignee: 'finance', dueDayOffset: 9, priority: 'high' },
  {
    title: 'Call Alder Builders about their balance',
    assignee: 'finance',
    dueDayOffset: 1,
    status: 'in_progress',
    comments: [['finance', 46, 'They promised a transfer by Friday.']],
  },
  { title: 'Deliver order 1042 to Pier Cafe', assignee: 'driver', dueDayOffset: 1 },
  { title: 'Service the forklift', assignee: 'staff', dueDayOffset: 5 },
  { title: 'Order packing tape', assignee: 'staff', dueDayOffset: 0 },
  {
    title: 'Count aisle B',
    assignee: 'staff',
    dueDayOffset: 0,
    status: 'in_progress',
    comments: [['staff', 1.3, 'Top two shelves are done. The rest after lunch.']],
  },
  { title: 'Return the damaged pallets', assignee: 'staff', dueDayOffset: -1 },
  {
    title: 'Send the price list',
    description:
      'Cedar Workshop and Oakline Interiors asked for this year’s prices. Include the pallet discount.',
    creator: 'finance',
    assignee: 'admin',
    dueDayOffset: -3,
    priority: 'high',
    comments: [
      ['admin', 27, 'Waiting for the new freight rates before I send it.'],
      ['finance', 2.8, 'Delta Freight confirmed: up 3% from next month.'],
    ],
  },
];

function buildPastTasks(): SeedTask[] {
  return Array.from({ length: 12 }, (_, monthIndex): SeedTask[] => {
    const dueDayOffset = (monthIndex - 12) * 30;
    const month = new Date(getRelativeTimestamp(dueDayOffset)).toLocaleString('en', {
      month: 'long',
    });
    return [
      { title: `Stock count for ${month}`, assignee: 'staff', dueDayOffset, status: 'done' },
      {
        title: `Reconcile the bank for ${month}`,
        assignee: 'finance',
        dueDayOffset,
        status: 'done',
      },
      { title: `Van check for ${month}`, assignee: 'driver', dueDayOffset, status: 'done' },
    ];
  })
    .flat()
    .map(task => ({ ...task, creator: task.assignee }));
}

async function seedTask(team: SeedTeam, task: SeedTask) {
  const {
    creator = 'admin',
    assignee,
    dueDayOffset,
    status = 'todo',
    comments = [],
    ...fields
  } = task;
  const id = randomUUID();
  await requireSuccess(
    team[creator].post('/tasks', {
      id,
      ...fields,
      assigneeId: assignee && team[assignee].userId,
      dueDate: dueDayOffset === undefined ? null : getRelativeDate(dueDayOffset),
      at: getRelativeTimestamp(Math.min(dueDayOffset ?? 0, 0) - 6),
    }),
  );
  for (const nextStatus of STATUS_PATHS[status]) {
    await requireSuccess(team[assignee ?? creator].patch(`/tasks/${id}`, { status: nextStatus }));
  }
  for (const [author, hoursAgo, text] of comments) {
    const at = getRelativeTimestamp(-hoursAgo / 24);
    await requireSuccess(
      team[author].post(`/tasks/${id}/comments`, { id: randomUUID(), text, at }),
    );
  }
}

export async function seedTasks(team: SeedTeam): Promise<void> {
  for (const task of [...buildPastTasks(), ...CURRENT_TASKS]) {
    await seedTask(team, task);
  }
}
