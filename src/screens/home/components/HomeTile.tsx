import type { ReactElement } from 'react';
import { StatTile, type StatTileProps } from '../../../components/ui/StatTile';
import type { LoadState } from '../../../state/api/loadState';

/** A tile that shows a dash until its figure is loaded, because a zero would be a false claim. */
export function HomeTile({ state, ...props }: StatTileProps & { state: LoadState }): ReactElement {
  return state.isLoaded ? (
    <StatTile {...props} />
  ) : (
    <StatTile {...props} value="–" detail={state.failure ? 'not loaded' : 'loading'} />
  );
}
