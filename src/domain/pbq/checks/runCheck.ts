import { checkAclFilters } from './aclCheck';
import { checkAddressPool, checkFirstHost, checkFreeHost, checkSubnetFits } from './addressChecks';
import type { Check, CheckResult } from './check';
import type { ConfigReader } from './configReader';
import { checkRoutesDeliver } from './routeCheck';
import { checkClearChannel, checkEquals, checkInRange } from './valueChecks';

export function runCheck(check: Check, reader: ConfigReader): CheckResult {
  switch (check.name) {
    case 'equals':
      return checkEquals(check, reader);
    case 'inRange':
      return checkInRange(check, reader);
    case 'clearChannel':
      return checkClearChannel(check, reader);
    case 'freeHost':
      return checkFreeHost(check, reader);
    case 'subnetFits':
      return checkSubnetFits(check, reader);
    case 'firstHost':
      return checkFirstHost(check, reader);
    case 'addressPool':
      return checkAddressPool(check, reader);
    case 'routesDeliver':
      return checkRoutesDeliver(check, reader);
    case 'aclFilters':
      return checkAclFilters(check, reader);
  }
}
