import type { IconName } from '../../components/ui/Icon';
import type { FormField } from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';

interface StarterTemplate {
  name: string;
  description: string;
  icon: IconName;
  tone: Tone;
  fields: FormField[];
}

export const STARTER_TEMPLATES: StarterTemplate[] = [
  {
    name: 'Vehicle check',
    description: 'A walk-round before the first trip',
    icon: 'car-outline',
    tone: 'info',
    fields: [
      { key: 'vehicle', label: 'Vehicle', type: 'text', required: true },
      { key: 'odometer', label: 'Odometer', type: 'number', required: true },
      { key: 'fuel', label: 'Fuel or charge', type: 'choice', options: ['Full', 'Half', 'Low'] },
      { key: 'lights', label: 'Lights work', type: 'checkbox' },
      { key: 'tyres', label: 'Tyres are in good condition', type: 'checkbox' },
      { key: 'damage', label: 'Damage', type: 'photo' },
    ],
  },
  {
    name: 'Delivery received',
    description: 'What arrived, and in what condition',
    icon: 'cube-outline',
    tone: 'secondary',
    fields: [
      { key: 'supplier', label: 'Supplier', type: 'text', required: true },
      { key: 'date', label: 'Date of delivery', type: 'date', required: true },
      { key: 'packages', label: 'Number of packages', type: 'number', required: true },
      {
        key: 'condition',
        label: 'Condition',
        type: 'choice',
        required: true,
        options: ['Good', 'Damaged', 'Incomplete'],
      },
      { key: 'note', label: 'Delivery note', type: 'photo' },
    ],
  },
  {
    name: 'Incident report',
    description: 'An injury, damage or a near miss',
    icon: 'warning-outline',
    tone: 'warning',
    fields: [
      {
        key: 'kind',
        label: 'Kind of incident',
        type: 'choice',
        required: true,
        options: ['Injury', 'Damage', 'Near miss'],
      },
      { key: 'date', label: 'Date', type: 'date', required: true },
      { key: 'location', label: 'Where did it happen?', type: 'text', required: true },
      { key: 'description', label: 'What happened?', type: 'text', required: true },
      { key: 'firstAid', label: 'First aid was given', type: 'checkbox' },
      { key: 'photo', label: 'Photo of the scene', type: 'photo' },
    ],
  },
];
