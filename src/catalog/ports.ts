import portsJson from '../../content/ports.json';
import type { PortFact } from '../domain/content/port';

// JSON imports widen `transport` to string. The content check validates the file.
export const portFacts = portsJson as readonly PortFact[];
