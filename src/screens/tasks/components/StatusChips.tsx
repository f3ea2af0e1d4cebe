import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { FilterChips } from '../../../components/ui/FilterChips';
import type { TaskStatus } from '../../../state/api/generated/endpoints';
import type { LocalTask } from '../../../state/workingSet/tasks';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { STATUS_BADGES } from '../taskLabels';

const STATUSES: TaskStatus[] = ['todo', 'in_progress', 'done', 'cancelled'];

interface StatusChipsProps {
  openTasks: LocalTask[];
  value: TaskStatus;
  onChange(status: TaskStatus): void;
}

export function StatusChips({ openTasks, ...choiceProps }: StatusChipsProps): ReactElement {
  const countsByStatus = countBy(openTasks, 'status');
  const options = STATUSES.map(status => {
    const count = countsByStatus[status];
    return {
      value: status,
      label: joinDetails(STATUS_BADGES[status].label, count !== undefined && formatNumber(count)),
    };
  });
  return <FilterChips options={options} {...choiceProps} />;
}
