import physicalAndDataLink from '../../content/questions/1.1/physical-and-data-link.json';
import networkAndTransport from '../../content/questions/1.1/network-and-transport.json';
import upperLayers from '../../content/questions/1.1/upper-layers.json';
import routersSwitchesAndAps from '../../content/questions/1.2/routers-switches-and-aps.json';
import securityAppliancesAndVpns from '../../content/questions/1.2/security-appliances-and-vpns.json';
import storageAndTrafficDelivery from '../../content/questions/1.2/storage-and-traffic-delivery.json';
import virtualCloudNetworks from '../../content/questions/1.3/virtual-cloud-networks.json';
import cloudGatewaysAndLinks from '../../content/questions/1.3/cloud-gateways-and-links.json';
import cloudModelsAndScaling from '../../content/questions/1.3/cloud-models-and-scaling.json';
import fileWebAndMailPorts from '../../content/questions/1.4/file-web-and-mail-ports.json';
import serviceAndAdminPorts from '../../content/questions/1.4/service-and-admin-ports.json';
import ipProtocolsAndIpsec from '../../content/questions/1.4/ip-protocols-and-ipsec.json';
import trafficTypes from '../../content/questions/1.4/traffic-types.json';
import wirelessMedia from '../../content/questions/1.5/wireless-media.json';
import copperAndFiberCabling from '../../content/questions/1.5/copper-and-fiber-cabling.json';
import transceiversAndConnectors from '../../content/questions/1.5/transceivers-and-connectors.json';
import topologies from '../../content/questions/1.6/topologies.json';
import tiersAndTrafficFlows from '../../content/questions/1.6/tiers-and-traffic-flows.json';
import addressRangesAndClasses from '../../content/questions/1.7/address-ranges-and-classes.json';
import subnettingAndCidr from '../../content/questions/1.7/subnetting-and-cidr.json';
import vlsmPlanning from '../../content/questions/1.7/vlsm-planning.json';
import sdnAndSdWan from '../../content/questions/1.8/sdn-and-sd-wan.json';
import vxlanOverlays from '../../content/questions/1.8/vxlan-overlays.json';
import zeroTrustSaseAndSse from '../../content/questions/1.8/zero-trust-sase-and-sse.json';
import infrastructureAsCode from '../../content/questions/1.8/infrastructure-as-code.json';
import ipv6AndTransition from '../../content/questions/1.8/ipv6-and-transition.json';
import staticRoutesSubinterfaces from '../../content/questions/2.1/static-routes-subinterfaces.json';
import dynamicRouting from '../../content/questions/2.1/dynamic-routing.json';
import choosingTheBestRoute from '../../content/questions/2.1/choosing-the-best-route.json';
import natAndPat from '../../content/questions/2.1/nat-and-pat.json';
import gatewayRedundancy from '../../content/questions/2.1/gateway-redundancy.json';
import vlansAndSvis from '../../content/questions/2.2/vlans-and-svis.json';
import trunksAndTagging from '../../content/questions/2.2/trunks-and-tagging.json';
import aggregationSpeedDuplex from '../../content/questions/2.2/aggregation-speed-duplex.json';
import spanningTree from '../../content/questions/2.2/spanning-tree.json';
import mtuAndJumboFrames from '../../content/questions/2.2/mtu-and-jumbo-frames.json';
import channelsAndRegulations from '../../content/questions/2.3/channels-and-regulations.json';
import frequencyBands from '../../content/questions/2.3/frequency-bands.json';
import ssidsAndNetworkTypes from '../../content/questions/2.3/ssids-and-network-types.json';
import wiFiSecurityAndGuests from '../../content/questions/2.3/wi-fi-security-and-guests.json';
import antennasAndAccessPoints from '../../content/questions/2.3/antennas-and-access-points.json';
import roomsRacksAndPanels from '../../content/questions/2.4/rooms-racks-and-panels.json';
import power from '../../content/questions/2.4/power.json';
import climateAndFireSafety from '../../content/questions/2.4/climate-and-fire-safety.json';
import diagramsAndSurveys from '../../content/questions/3.1/diagrams-and-surveys.json';
import inventoryIpamAndSlas from '../../content/questions/3.1/inventory-ipam-and-slas.json';
import equipmentLifeCycle from '../../content/questions/3.1/equipment-life-cycle.json';
import changeAndConfiguration from '../../content/questions/3.1/change-and-configuration.json';
import snmp from '../../content/questions/3.2/snmp.json';
import flowsAndPacketCapture from '../../content/questions/3.2/flows-and-packet-capture.json';
import logsBaselinesAndAlerts from '../../content/questions/3.2/logs-baselines-and-alerts.json';
import discoveryAndHealthChecks from '../../content/questions/3.2/discovery-and-health-checks.json';
import recoveryMetrics from '../../content/questions/3.3/recovery-metrics.json';
import recoverySitesAndTesting from '../../content/questions/3.3/recovery-sites-and-testing.json';
import highAvailability from '../../content/questions/3.3/high-availability.json';
import dhcpAndSlaac from '../../content/questions/3.4/dhcp-and-slaac.json';
import dnsRecords from '../../content/questions/3.4/dns-records.json';
import dnsZonesAndLookups from '../../content/questions/3.4/dns-zones-and-lookups.json';
import secureDns from '../../content/questions/3.4/secure-dns.json';
import timeSynchronization from '../../content/questions/3.4/time-synchronization.json';
import vpnTypes from '../../content/questions/3.5/vpn-types.json';
import managementInterfaces from '../../content/questions/3.5/management-interfaces.json';
import managementPaths from '../../content/questions/3.5/management-paths.json';
import encryptionAndCertificates from '../../content/questions/4.1/encryption-and-certificates.json';
import identityAndAuthentication from '../../content/questions/4.1/identity-and-authentication.json';
import logicalAndPhysicalAccess from '../../content/questions/4.1/logical-and-physical-access.json';
import riskTermsAndDecoys from '../../content/questions/4.1/risk-terms-and-decoys.json';
import auditsAndCompliance from '../../content/questions/4.1/audits-and-compliance.json';
import segmentation from '../../content/questions/4.1/segmentation.json';
import dosAndMalware from '../../content/questions/4.2/dos-and-malware.json';
import switchAndArpAttacks from '../../content/questions/4.2/switch-and-arp-attacks.json';
import dnsRogueOnPathAttacks from '../../content/questions/4.2/dns-rogue-on-path-attacks.json';
import socialEngineering from '../../content/questions/4.2/social-engineering.json';
import hardeningAndKeys from '../../content/questions/4.3/hardening-and-keys.json';
import networkAccessControl from '../../content/questions/4.3/network-access-control.json';
import aclsAndFiltering from '../../content/questions/4.3/acls-and-filtering.json';
import securityZones from '../../content/questions/4.3/security-zones.json';
import definingTheProblem from '../../content/questions/5.1/defining-the-problem.json';
import formingAndTestingATheory from '../../content/questions/5.1/forming-and-testing-a-theory.json';
import fixingAndFollowingUp from '../../content/questions/5.1/fixing-and-following-up.json';
import wrongCableType from '../../content/questions/5.2/wrong-cable-type.json';
import signalAndWiringFaults from '../../content/questions/5.2/signal-and-wiring-faults.json';
import countersAndPortStatus from '../../content/questions/5.2/counters-and-port-status.json';
import poeFaults from '../../content/questions/5.2/poe-faults.json';
import transceiverFaults from '../../content/questions/5.2/transceiver-faults.json';
import spanningTreeFaults from '../../content/questions/5.3/spanning-tree-faults.json';
import vlanAndAclFaults from '../../content/questions/5.3/vlan-and-acl-faults.json';
import routingFaults from '../../content/questions/5.3/routing-faults.json';
import addressingFaults from '../../content/questions/5.3/addressing-faults.json';
import gatewayAndMaskFaults from '../../content/questions/5.3/gateway-and-mask-faults.json';
import congestionAndCapacity from '../../content/questions/5.4/congestion-and-capacity.json';
import latencyLossAndJitter from '../../content/questions/5.4/latency-loss-and-jitter.json';
import wiFiInterference from '../../content/questions/5.4/wi-fi-interference.json';
import wiFiCoverageAndRoaming from '../../content/questions/5.4/wi-fi-coverage-and-roaming.json';
import pathAndDnsCommands from '../../content/questions/5.5/path-and-dns-commands.json';
import hostNetworkCommands from '../../content/questions/5.5/host-network-commands.json';
import analysisAndDiscoveryTools from '../../content/questions/5.5/analysis-and-discovery-tools.json';
import hardwareTools from '../../content/questions/5.5/hardware-tools.json';
import deviceShowCommands from '../../content/questions/5.5/device-show-commands.json';

/** One array for each blueprint topic. Metro bundles only static imports. */
export const questionFiles: unknown[][] = [
  physicalAndDataLink,
  networkAndTransport,
  upperLayers,
  routersSwitchesAndAps,
  securityAppliancesAndVpns,
  storageAndTrafficDelivery,
  virtualCloudNetworks,
  cloudGatewaysAndLinks,
  cloudModelsAndScaling,
  fileWebAndMailPorts,
  serviceAndAdminPorts,
  ipProtocolsAndIpsec,
  trafficTypes,
  wirelessMedia,
  copperAndFiberCabling,
  transceiversAndConnectors,
  topologies,
  tiersAndTrafficFlows,
  addressRangesAndClasses,
  subnettingAndCidr,
  vlsmPlanning,
  sdnAndSdWan,
  vxlanOverlays,
  zeroTrustSaseAndSse,
  infrastructureAsCode,
  ipv6AndTransition,
  staticRoutesSubinterfaces,
  dynamicRouting,
  choosingTheBestRoute,
  natAndPat,
  gatewayRedundancy,
  vlansAndSvis,
  trunksAndTagging,
  aggregationSpeedDuplex,
  spanningTree,
  mtuAndJumboFrames,
  channelsAndRegulations,
  frequencyBands,
  ssidsAndNetworkTypes,
  wiFiSecurityAndGuests,
  antennasAndAccessPoints,
  roomsRacksAndPanels,
  power,
  climateAndFireSafety,
  diagramsAndSurveys,
  inventoryIpamAndSlas,
  equipmentLifeCycle,
  changeAndConfiguration,
  snmp,
  flowsAndPacketCapture,
  logsBaselinesAndAlerts,
  discoveryAndHealthChecks,
  recoveryMetrics,
  recoverySitesAndTesting,
  highAvailability,
  dhcpAndSlaac,
  dnsRecords,
  dnsZonesAndLookups,
  secureDns,
  timeSynchronization,
  vpnTypes,
  managementInterfaces,
  managementPaths,
  encryptionAndCertificates,
  identityAndAuthentication,
  logicalAndPhysicalAccess,
  riskTermsAndDecoys,
  auditsAndCompliance,
  segmentation,
  dosAndMalware,
  switchAndArpAttacks,
  dnsRogueOnPathAttacks,
  socialEngineering,
  hardeningAndKeys,
  networkAccessControl,
  aclsAndFiltering,
  securityZones,
  definingTheProblem,
  formingAndTestingATheory,
  fixingAndFollowingUp,
  wrongCableType,
  signalAndWiringFaults,
  countersAndPortStatus,
  poeFaults,
  transceiverFaults,
  spanningTreeFaults,
  vlanAndAclFaults,
  routingFaults,
  addressingFaults,
  gatewayAndMaskFaults,
  congestionAndCapacity,
  latencyLossAndJitter,
  wiFiInterference,
  wiFiCoverageAndRoaming,
  pathAndDnsCommands,
  hostNetworkCommands,
  analysisAndDiscoveryTools,
  hardwareTools,
  deviceShowCommands,
];
