import type { Ticket } from '../../domain/lab/ticket';
import { Overlay } from '../../ui/Overlay';
import { SheetPanel } from '../../ui/SheetPanel';
import { Stack } from '../../ui/Stack';
import { SiteDocumentation } from './SiteDocumentation';
import { TicketCard } from './TicketCard';

export function TicketSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  return (
    <Overlay label="Ticket and documentation" onClose={onClose}>
      <SheetPanel title={ticket.siteName} onClose={onClose}>
        <Stack>
          <TicketCard ticket={ticket} />
          <SiteDocumentation ticket={ticket} />
        </Stack>
      </SheetPanel>
    </Overlay>
  );
}
