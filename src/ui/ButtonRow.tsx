import { Button, type ButtonProps } from './Button';
import { Stack } from './Stack';

type Props = { buttons: readonly ButtonProps[]; isStacked?: boolean };

/** Buttons of equal size, side by side or stacked. */
export function ButtonRow({ buttons, isStacked = false }: Props) {
  return (
    <Stack gap={8} isHorizontal={!isStacked}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} isFlexible={!isStacked} />
      ))}
    </Stack>
  );
}
