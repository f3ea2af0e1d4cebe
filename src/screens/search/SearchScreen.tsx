import { useState, type ReactElement } from 'react';
import { NO_MATCHES, type StatusViewProps } from '../../components/feedback/StatusView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { Notice } from '../../components/ui/Notice';
import { SearchField } from '../../components/ui/SearchField';
import { useIsOnline } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import { useCompanySearch } from './hooks/useCompanySearch';
import { useMatchSections } from './hooks/useMatchSections';

export function SearchScreen(): ReactElement {
  const { company, canSeeFinance } = useCurrentMember();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const query = text.trim();
  const { matches, state, isLocalOnly } = useCompanySearch(query);
  const sections = useMatchSections(matches);
  const prompt: StatusViewProps = {
    icon: 'search-outline',
    title: 'Find anything',
    message: `Items, tasks, ${canSeeFinance ? 'accounts, ' : ''}forms and documents, including the text inside PDFs.`,
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Search" subtitle={company.name}>
          <SearchField
            placeholder="Search everything"
            autoFocus
            value={text}
            onChangeText={setText}
          />
        </ScreenHeader>
      }
    >
      <CardList
        state={state}
        sections={sections}
        getKey={row => String(row.key)}
        renderRow={row => row}
        scrollResetKey={query}
        empty={query ? NO_MATCHES : prompt}
        header={
          isLocalOnly && (
            <Notice
              tone="neutral"
              icon="phone-portrait-outline"
              message="Showing only what’s saved on this phone."
              action={
                isOnline ? { label: 'Retry', color: 'primary', onPress: state.refresh } : undefined
              }
            />
          )
        }
      />
    </ScreenLayout>
  );
}
