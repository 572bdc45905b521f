import { Icon } from './Icon';

/** The box of a row that has the role `checkbox`. */
export function Tick({ isOn }: { isOn: boolean }) {
  return <Icon name={isOn ? 'check-square' : 'square-o'} size={20} tone={isOn ? 'link' : 'muted'} />;
}
