import { Surface } from './Surface';
import type { ColorName } from './theme/colors';

export function Divider({ color = 'border' }: { color?: ColorName }) {
  return <Surface background={color} box={{ height: 1 }} />;
}
