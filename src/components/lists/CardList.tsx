import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import type { LoadState } from '../../state/api/loadState';
import { createStyles, GUTTER, radii, spacing, useTheme } from '../../theme';
import { LoadPlaceholder } from '../feedback/LoadPlaceholder';
import { StatusView, type StatusViewProps } from '../feedback/StatusView';
import { FreezeOnBlur } from '../layout/FreezeOnBlur';
import { Column } from '../layout/Stacks';
import { useBottomInset } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ADD_BUTTON_SIZE } from '../ui/AddButton';
import { SectionTitle } from '../ui/SectionTitle';
import { TextButton } from '../ui/TextButton';
import { buildListEntries, type ListEntry, type ListSection } from './listEntries';
import { RowDivider } from './RowGroup';

/** FlashList lays out every entry that it is given, so it gets more only as the user scrolls. */
const INITIAL_ENTRY_LIMIT = 100;
/** Until a list is scrolled, it renders about one row beyond the visible ones. */
const INITIAL_DRAW_DISTANCE = 40;
const SCROLLING_DRAW_DISTANCE = 250;

interface CardListProps<Item> {
  /** The rows of one card. Pass either this or `sections`, with a stable identity. */
  items?: readonly Item[];
  /** One titled card per section. */
  sections?: readonly ListSection<Item>[];
  state: LoadState;
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Shown when the list is loaded and has no rows. */
  empty: StatusViewProps | ReactElement;
  /** Scrolls with the rows. Its children are spaced like a screen's content. */
  header?: ReactNode;
  /** The list returns to its top when this changes, as it does with a search or filter. */
  scrollResetKey?: string;
  /** Scrolls the first row into view each time this count increases. */
  revealCount?: number;
}

/** A virtualised list whose rows form cards. It covers loading, failure, refresh and paging. */
export function CardList<Item>({
  items,
  sections,
  state,
  getKey,
  renderRow,
  empty,
  header,
  scrollResetKey,
  revealCount,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const paddingBottom = useBottomInset() + ADD_BUTTON_SIZE + GUTTER;
  const [hasScrolled, setHasScrolled] = useState(false);
  const [entryLimit, setEntryLimit] = useState(INITIAL_ENTRY_LIMIT);
  const entries = useMemo(
    () => buildListEntries(sections ?? [{ items: items ?? [] }], entryLimit),
    [items, sections, entryLimit],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  useEffect(() => {
    if (revealCount) {
      void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
    }
  }, [revealCount]);

  function handleScroll(offset: number) {
    setHasScrolled(true);
    if (offset <= 0) {
      setEntryLimit(INITIAL_ENTRY_LIMIT);
    }
  }

  function extendList() {
    if (entries.length === entryLimit) {
      setEntryLimit(entryLimit * 2);
    }
    state.loadMore?.();
  }

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.type === 'title') {
      return (
        <View style={styles.block}>
          <SectionTitle {...entry.props} />
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          entry.isFirst && styles.firstRow,
          entry.isLast && styles.lastRow,
          state.isStale && styles.staleRow,
        ]}
      >
        {!entry.isFirst && <RowDivider />}
        {renderRow(entry.item)}
      </View>
    );
  }

  function renderEmpty() {
    if (!state.isLoaded) {
      return <LoadPlaceholder state={state} />;
    }
    return 'title' in empty ? <StatusView {...empty} /> : empty;
  }

  function renderFooter() {
    // Queued writes and live events add rows to a list that has not loaded.
    const isPartial = !state.isLoaded && entries.length > 0;
    if (state.isLoadingMore || (isPartial && !state.failure)) {
      return (
        <ActivityIndicator accessible accessibilityLabel="Loading more" color={colors.primary} />
      );
    }
    const retry = isPartial ? state.refresh : state.loadMore;
    return state.failure && retry ? (
      <TextButton label="Couldn’t load more. Retry" onPress={retry} />
    ) : null;
  }

  return (
    <FreezeOnBlur>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        getItemType={entry => entry.type}
        keyExtractor={entry => (entry.type === 'row' ? getKey(entry.item) : entry.props.title)}
        ListHeaderComponent={header ? <Column style={styles.block}>{header}</Column> : null}
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={renderFooter()}
        drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
        onEndReached={extendList}
        onEndReachedThreshold={1}
        refreshControl={useRefreshControl(state.refresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ padding: GUTTER, paddingBottom }}
      />
    </FreezeOnBlur>
  );
}

const useStyles = createStyles(colors => ({
  block: { paddingBottom: spacing.md },
  // Rows are separate cells, so a border outlines the card where a shadow would show seams.
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  staleRow: { opacity: 0.5 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
