import { useMemo, type ReactElement } from 'react';
import { NO_MATCHES } from '../../components/feedback/StatusView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import type { ListSection } from '../../components/lists/listEntries';
import { SearchField } from '../../components/ui/SearchField';
import type { FormTemplate } from '../../state/api/generated/endpoints';
import { useAppSelector } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import {
  formTemplateSet,
  getTemplateSearchText,
  selectFormTemplates,
} from '../../state/workingSet/formTemplates';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import { filterBySearch } from '../../utils/search';
import { useTabSearch, useTabSearchField } from '../../utils/tabSearch';
import { formatCount } from '../../utils/text';
import { AddFormButton, NoFormsView } from './components/NewFormChoices';
import { TemplateRow } from './components/TemplateRow';

function buildSections(templates: FormTemplate[]): ListSection<FormTemplate>[] {
  const unpublished = templates.filter(template => !template.published);
  return [
    { title: 'Ready to fill in', items: templates.filter(template => template.published) },
    { title: 'Not published yet', items: unpublished.filter(({ status }) => status === 'draft') },
    { title: 'No longer in use', items: unpublished.filter(({ status }) => status === 'retired') },
  ];
}

function FormSearchField(): ReactElement {
  return <SearchField placeholder="Search forms" {...useTabSearchField()} />;
}

export function FormListScreen(): ReactElement {
  const { isAdmin } = useCurrentMember();
  const search = useTabSearch();
  const state = useRecordSetState(formTemplateSet);
  const templates = useAppSelector(selectFormTemplates);
  const sections = useMemo(
    () => buildSections(filterBySearch(templates, search, getTemplateSearchText)),
    [templates, search],
  );
  const hasTemplates = templates.length > 0;
  const subtitle = hasTemplates ? formatCount(templates.length, 'form') : 'No forms yet';

  return (
    <ScreenLayout
      header={
        <ScreenHeader variant="tab" title="Forms" subtitle={state.isLoaded ? subtitle : undefined}>
          {hasTemplates && <FormSearchField />}
        </ScreenHeader>
      }
    >
      <CardList
        state={state}
        sections={sections}
        getKey={template => template.id}
        renderRow={template => <TemplateRow template={template} />}
        scrollResetKey={search}
        empty={hasTemplates ? NO_MATCHES : <NoFormsView />}
      />
      {isAdmin && hasTemplates && <AddFormButton />}
    </ScreenLayout>
  );
}
