import chunk from 'lodash/chunk';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../components/layout/Stacks';
import { SearchSheet } from '../../../components/modals/SearchSheet';
import { Icon } from '../../../components/ui/Icon';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { DocumentGroup } from '../../../state/api/generated/endpoints';
import { createStyles, radii, shadows, spacing, useIsLargeText } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { formatCount } from '../../../utils/text';

const MAX_TILE_COUNT = 6;

interface FolderGridProps {
  folders: DocumentGroup[];
  onOpen(folder: string): void;
}

function FolderTile({
  folder,
  onOpen,
}: Pick<FolderGridProps, 'onOpen'> & { folder: DocumentGroup }): ReactElement {
  const styles = useStyles();
  const countText = formatCount(folder.documentCount, 'document');
  return (
    <Touchable
      aria-label={`${folder.name}, ${countText}`}
      onPress={() => onOpen(folder.name)}
      style={styles.tile}
    >
      <Icon name="folder" color="amber" size={30} />
      <View style={styles.flexible}>
        <Text variant="rowTitle" numberOfLines={2}>
          {folder.name}
        </Text>
        <Text variant="detail" color="textTertiary">
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}

/** Shows the first folders as tiles, and all of them in a searchable sheet. */
export function FolderGrid({ folders, onOpen }: FolderGridProps): ReactElement {
  const styles = useStyles();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column>
      {folders.length > MAX_TILE_COUNT && (
        <SectionTitle
          title="Folders"
          action={{
            label: `See all ${formatNumber(folders.length)}`,
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      {chunk(folders.slice(0, MAX_TILE_COUNT), columnCount).map((rowFolders, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {Array.from({ length: columnCount }, (_, index) => rowFolders[index]).map(
            (folder, columnIndex) => (
              <View key={columnIndex} style={styles.flexible}>
                {folder && <FolderTile folder={folder} onOpen={onOpen} />}
              </View>
            ),
          )}
        </Row>
      ))}
      {isSheetOpen && (
        <SearchSheet
          title="Folders"
          options={folders.map(({ name, documentCount }) => ({
            value: name,
            label: name,
            detail: formatCount(documentCount, 'document'),
          }))}
          renderLeading={() => <Icon name="folder" color="amber" size={30} />}
          value=""
          onChange={onOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  flexible: { flex: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
