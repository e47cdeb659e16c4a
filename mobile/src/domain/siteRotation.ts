import { greatest } from 'd3-array';
import type { Timestamp } from './dates';
import { INJECTION_SITES, type InjectionSite } from './entities';

/** When each site was last used. A site that was never used has no entry. */
export type SiteUsage = Partial<Record<InjectionSite, Timestamp>>;

/** Returns the least recently used site. An unused site comes first, and ties follow `INJECTION_SITES`. */
export function suggestSite(usage: SiteUsage): InjectionSite {
  return INJECTION_SITES.reduce((oldestSite, site) =>
    (usage[site] ?? '') < (usage[oldestSite] ?? '') ? site : oldestSite,
  );
}

export function findLastUsedSite(usage: SiteUsage): InjectionSite | undefined {
  return greatest(INJECTION_SITES, (site) => usage[site]);
}
