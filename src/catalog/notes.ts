import osiModel from '../../content/notes/1.1.json';
import networkDevicesAndFunctions from '../../content/notes/1.2.json';
import cloudNetworking from '../../content/notes/1.3.json';
import portsProtocolsAndTraffic from '../../content/notes/1.4.json';
import cablesRadioAndConnectors from '../../content/notes/1.5.json';
import topologiesAndNetworkDesign from '../../content/notes/1.6.json';
import ipv4AddressesAndSubnets from '../../content/notes/1.7.json';
import modernNetworking from '../../content/notes/1.8.json';
import routing from '../../content/notes/2.1.json';
import switching from '../../content/notes/2.2.json';
import wirelessNetworks from '../../content/notes/2.3.json';
import racksPowerAndEnvironment from '../../content/notes/2.4.json';
import documentationAndProcesses from '../../content/notes/3.1.json';
import monitoring from '../../content/notes/3.2.json';
import disasterRecovery from '../../content/notes/3.3.json';
import dhcpDnsAndTimeServices from '../../content/notes/3.4.json';
import remoteAccessAndManagement from '../../content/notes/3.5.json';
import securityFundamentals from '../../content/notes/4.1.json';
import networkAttacks from '../../content/notes/4.2.json';
import hardeningAndDefenses from '../../content/notes/4.3.json';
import troubleshootingSteps from '../../content/notes/5.1.json';
import cableAndInterfaceFaults from '../../content/notes/5.2.json';
import switchingRoutingAndIpFaults from '../../content/notes/5.3.json';
import performanceProblems from '../../content/notes/5.4.json';
import toolsAndCommands from '../../content/notes/5.5.json';
import type { Note } from '../domain/content/note';

// The content check validates these files, which is too slow to repeat at startup on Hermes.
export const notes = [
  osiModel,
  networkDevicesAndFunctions,
  cloudNetworking,
  portsProtocolsAndTraffic,
  cablesRadioAndConnectors,
  topologiesAndNetworkDesign,
  ipv4AddressesAndSubnets,
  modernNetworking,
  routing,
  switching,
  wirelessNetworks,
  racksPowerAndEnvironment,
  documentationAndProcesses,
  monitoring,
  disasterRecovery,
  dhcpDnsAndTimeServices,
  remoteAccessAndManagement,
  securityFundamentals,
  networkAttacks,
  hardeningAndDefenses,
  troubleshootingSteps,
  cableAndInterfaceFaults,
  switchingRoutingAndIpFaults,
  performanceProblems,
  toolsAndCommands,
].flat() as readonly Note[];

export function findNote(topic: string): Note | undefined {
  return notes.find((note) => note.topic === topic);
}
