import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useAppSelector } from '../../../state/hooks';
import { selectHasFormDraft } from '../../../state/slices/draftsSlice';
import { describeVersion, STATUS_BADGES, wasEverPublished } from '../formLabels';

export const TemplateRow = memo(({ template }: { template: FormTemplate }): ReactElement => {
  const navigation = useNavigation();
  const { id: templateId, published, status } = template;
  const hasAnswers = useAppSelector(state => selectHasFormDraft(state, templateId));
  const badge = STATUS_BADGES[published ? 'published' : status];
  return (
    <ListRow
      title={template.name}
      detail={describeVersion(template)}
      leading={<IconDisc icon="clipboard-outline" tone={badge.tone} />}
      trailing={
        <>
          <Badge {...badge} />
          {published && status === 'draft' && (
            <Badge {...STATUS_BADGES.draft} label={`Draft v${template.version}`} />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate(wasEverPublished(template) ? 'FormTemplate' : 'FormBuilder', {
          templateId,
        })
      }
    >
      {hasAnswers && (
        <Text variant="detail" weight="medium" color="info">
          Started, not submitted
        </Text>
      )}
    </ListRow>
  );
});
