import type { CardGrade } from '../../../domain/history/items';
import type { ButtonProps } from '../../../ui/Button';

export const GRADE_BUTTONS: Record<CardGrade, Pick<ButtonProps, 'label' | 'variant'>> = {
  again: { label: 'Again', variant: 'danger' },
  good: { label: 'Good', variant: 'secondary' },
  easy: { label: 'Easy', variant: 'success' },
};
