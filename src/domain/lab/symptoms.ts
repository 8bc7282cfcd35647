/** Reports of an outage. Several fault kinds use each, so that its wording identifies none. */
export const SYMPTOMS = {
  hostSetup: "Some machines were set up again by hand yesterday. Now {host} can't {action}.",
  readdressing: "Some equipment got new addresses over the weekend. Now {host} can't {action}.",
  newDevices: "Several new devices were connected this week. Now {host} can't {action}.",
  routerMaintenance: "Since last night's router maintenance, {host} can't {action}.",
  switchMaintenance: "Since last night's switch maintenance, {host} can't {action}.",
  securityCleanup: "After yesterday's security cleanup, {host} can't {action}.",
  powerOutage: "Some equipment restarted after a power cut. Since then {host} can't {action}.",
  backupRestore: "A device was restored from an old backup last night. Now {host} can't {action}.",
  cableSwap: "{host} can't {action}. Swapping cables made no difference.",
  linkUp: "{host} can't {action}. The cable is plugged in and the light is on.",
};
