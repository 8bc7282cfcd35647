import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Fragment, useState } from 'react';
import { getElement } from '../../domain/collections/arrays';
import type { LabItem } from '../../domain/history/items';
import { stripMarkup } from '../../domain/text/format';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Divider } from '../../ui/Divider';
import { Overlay } from '../../ui/Overlay';
import { RichText } from '../../ui/RichText';
import { SheetPanel } from '../../ui/SheetPanel';
import { useAnnouncement } from '../../ui/useAnnouncement';

type Props = { item: LabItem; onReveal: (faultIndex: number) => void; onClose: () => void };

export function HintSheet({ item: { ticket, hintCounts }, onReveal, onClose }: Props) {
  const [newestHint, setNewestHint] = useState<string | null>(null);
  useAnnouncement(newestHint);

  function revealHint(faultIndex: number, hint: string) {
    onReveal(faultIndex);
    setNewestHint(stripMarkup(hint));
  }

  return (
    <Overlay label="Hints" onClose={onClose}>
      <SheetPanel title="Hints" onClose={onClose}>
        {ticket.faults.map(({ hints }, faultIndex) => {
          const hintCount = getElement(hintCounts, faultIndex);
          return (
            <Fragment key={faultIndex}>
              {faultIndex > 0 && <Divider />}
              <RichText
                text={getElement(ticket.symptoms, faultIndex)}
                variant="label"
                weight="semibold"
              />
              {hints.slice(0, hintCount).map((hint, index) => (
                <Callout
                  key={hint}
                  icon={Lightbulb}
                  tone="warning"
                  title={`Hint ${index + 1}`}
                  message={hint}
                />
              ))}
              {hintCount < hints.length && (
                <Button
                  label={`Show hint ${hintCount + 1} of ${hints.length}`}
                  variant="secondary"
                  isSmall
                  onPress={() => revealHint(faultIndex, getElement(hints, hintCount))}
                />
              )}
            </Fragment>
          );
        })}
      </SheetPanel>
    </Overlay>
  );
}
