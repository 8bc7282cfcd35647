import type { SiteFactory } from './siteDesign';
import { createBranch } from './sites/branch';
import { createCampus } from './sites/campus';
import { createClinic } from './sites/clinic';
import { createLibrary } from './sites/library';
import { createOffice } from './sites/office';
import { createWarehouse } from './sites/warehouse';

export const SITE_FACTORIES: readonly SiteFactory[] = [
  createBranch,
  createCampus,
  createClinic,
  createLibrary,
  createOffice,
  createWarehouse,
];
