import { useMemo, useState, type ReactElement } from 'react';
import type { ListSection } from '../../../components/lists/listEntries';
import { DocumentRow } from '../../archive/components/DocumentRow';
import { AccountRow } from '../../finance/components/AccountRow';
import { TemplateRow } from '../../forms/components/TemplateRow';
import { StockItemRow } from '../../stock/components/StockItemRow';
import { TaskRow } from '../../tasks/components/TaskRow';
import { MAX_GROUP_SIZE, type Matches } from './useMatches';

const COLLAPSED_GROUP_SIZE = 5;

function renderRowsByTitle(matches: Matches): Record<string, ReactElement[]> {
  return {
    Stock: matches.items.map(item => <StockItemRow key={item.id} item={item} />),
    Tasks: matches.tasks.map(task => <TaskRow key={task.id} task={task} showsAssignee />),
    Accounts: matches.accounts.map(account => <AccountRow key={account.id} account={account} />),
    Forms: matches.templates.map(template => <TemplateRow key={template.id} template={template} />),
    Documents: matches.documents.map(document => (
      <DocumentRow key={document.id} document={document} />
    )),
  };
}

/** Groups the matches as each module's own rows. A long group starts collapsed. */
export function useMatchSections(matches: Matches): ListSection<ReactElement>[] {
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);

  return useMemo(
    () =>
      Object.entries(renderRowsByTitle(matches)).map(([title, rows]) => {
        if (rows.length <= COLLAPSED_GROUP_SIZE || expandedTitles.includes(title)) {
          const note =
            rows.length === MAX_GROUP_SIZE ? `First ${MAX_GROUP_SIZE} matches` : undefined;
          return { title, note, items: rows };
        }
        const action = {
          label: 'Show more',
          onPress: () => setExpandedTitles([...expandedTitles, title]),
        };
        return { title, action, items: rows.slice(0, COLLAPSED_GROUP_SIZE) };
      }),
    [matches, expandedTitles],
  );
}
