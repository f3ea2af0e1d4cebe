import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { StatusView } from '../../components/feedback/StatusView';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import type { ScreenProps } from '../../types/navigation';
import { ImportFooter } from './components/ImportFooter';
import { ImportIntro } from './components/ImportIntro';
import { PreviewSections } from './components/PreviewSections';
import { RowCounts } from './components/RowCounts';
import { useImport } from './hooks/useImport';
import { IMPORT_KINDS } from './importKinds';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const kind = IMPORT_KINDS[route.params.kind];
  const flow = useImport(kind);
  const { preview, result } = flow;
  const header = <ScreenHeader variant="form" title={kind.title} />;

  if (result) {
    return (
      <ScreenLayout header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <ScreenScrollView>
          <StatusView
            icon="checkmark"
            title="Import complete"
            message={`Your ${kind.noun}s are up to date.`}
          />
          <Card>
            <RowCounts report={result} />
          </Card>
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={header} footer={<ImportFooter kind={kind} flow={flow} />}>
      <ScreenScrollView key={preview?.file.uri}>
        <ConnectionNotice subject="Importing" />
        {preview ? (
          <PreviewSections kind={kind} flow={flow} preview={preview} />
        ) : (
          <ImportIntro kind={kind} />
        )}
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasChanges={Object.keys(preview?.options ?? {}).length > 0}
        submit={flow.confirm}
      />
    </ScreenLayout>
  );
}
