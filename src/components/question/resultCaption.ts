/** The caption of an option that is the key, is selected, or both. */
export function getResultCaption(isKey: boolean, isSelected: boolean): string {
  if (!isSelected) return 'Correct answer';
  return isKey ? 'Your answer · correct' : 'Your answer · incorrect';
}
