import type { FaultDefinition } from './faultDefinition';
import { aclOrder } from './faults/aclOrder';
import { duplexMismatch } from './faults/duplexMismatch';
import { duplicateAddress } from './faults/duplicateAddress';
import { exhaustedScope } from './faults/exhaustedScope';
import { missingRelay } from './faults/missingRelay';
import { missingReturnRoute } from './faults/missingReturnRoute';
import { missingTrunkVlan } from './faults/missingTrunkVlan';
import { poeBudgetExceeded } from './faults/poeBudgetExceeded';
import { shutdownPort } from './faults/shutdownPort';
import { speedMismatch } from './faults/speedMismatch';
import { wrongAccessVlan } from './faults/wrongAccessVlan';
import { wrongAddress } from './faults/wrongAddress';
import { wrongDefaultRoute } from './faults/wrongDefaultRoute';
import { wrongDnsRecord } from './faults/wrongDnsRecord';
import { wrongDnsServer } from './faults/wrongDnsServer';
import { wrongGateway } from './faults/wrongGateway';
import { wrongMask } from './faults/wrongMask';
import type { FaultKind } from './ticket';

export const FAULT_DEFINITIONS: Record<FaultKind, FaultDefinition> = {
  wrongAddress,
  wrongMask,
  wrongGateway,
  wrongDnsServer,
  duplicateAddress,
  wrongAccessVlan,
  missingTrunkVlan,
  shutdownPort,
  speedMismatch,
  duplexMismatch,
  exhaustedScope,
  missingRelay,
  missingReturnRoute,
  wrongDefaultRoute,
  aclOrder,
  wrongDnsRecord,
  poeBudgetExceeded,
};
