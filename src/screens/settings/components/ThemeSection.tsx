import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { useDeviceDispatch, useDeviceSelector } from '../../../state/hooks';
import { themePreferenceChanged } from '../../../state/slices/settingsSlice';
import { SettingsGroup } from './SettingsGroup';

const THEME_CHOICES = [
  {
    preference: 'system',
    title: 'System',
    detail: 'Follows your phone',
    icon: 'phone-portrait-outline',
    tone: 'neutral',
  },
  { preference: 'light', title: 'Light', icon: 'sunny-outline', tone: 'warning' },
  { preference: 'dark', title: 'Dark', icon: 'moon-outline', tone: 'secondary' },
] as const;

export function ThemeSection(): ReactElement {
  const dispatch = useDeviceDispatch();
  const currentPreference = useDeviceSelector(state => state.settings.themePreference);
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = THEME_CHOICES.map(({ preference, ...choice }) => ({
    ...choice,
    isSelected: preference === currentPreference,
    onPress: () => dispatch(themePreferenceChanged(preference)),
  }));
  return (
    <>
      <SettingsGroup title="Appearance">
        <MenuRow
          title="Theme"
          icon="contrast-outline"
          tone="warning"
          value={actions.find(action => action.isSelected)?.title}
          onPress={() => setIsChoosing(true)}
        />
      </SettingsGroup>
      {isChoosing && (
        <ActionSheet title="Theme" actions={actions} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
