import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StatusView } from '../../../components/feedback/StatusView';
import { Column } from '../../../components/layout/Stacks';
import { MenuRow, type MenuRowProps } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { AddButton } from '../../../components/ui/AddButton';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { STARTER_TEMPLATES } from '../starterTemplates';

function useNewFormChoices(): { blank: MenuRowProps; starters: MenuRowProps[] } {
  const navigation = useNavigation();
  return {
    blank: {
      title: 'Blank form',
      detail: 'Choose your own fields',
      icon: 'add',
      onPress: () => navigation.navigate('FormBuilder'),
    },
    starters: STARTER_TEMPLATES.map(({ name, description, icon, tone }) => ({
      title: name,
      detail: description,
      icon,
      tone,
      onPress: () => navigation.navigate('FormBuilder', { starterName: name }),
    })),
  };
}

export function AddFormButton(): ReactElement {
  const { blank, starters } = useNewFormChoices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AddButton label="Add form" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="New form"
          actions={[blank, ...starters]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function NoFormsView(): ReactElement {
  const { isAdmin } = useCurrentMember();
  const { blank, starters } = useNewFormChoices();
  if (!isAdmin) {
    return (
      <StatusView
        icon="clipboard-outline"
        title="Nothing to fill in yet"
        message="Forms show up here once an admin publishes them."
      />
    );
  }
  return (
    <Column>
      <StatusView
        icon="clipboard-outline"
        title="Replace your paper forms"
        message="Build one, and your team can fill it in anywhere."
        action={{ label: 'Add form', icon: 'add', onPress: blank.onPress }}
      />
      <SectionTitle title="Or start from a template" />
      <RowGroup>
        {starters.map(starter => (
          <MenuRow key={starter.title} {...starter} />
        ))}
      </RowGroup>
    </Column>
  );
}
