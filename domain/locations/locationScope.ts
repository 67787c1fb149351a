import type { ContainerLocation } from '@/domain/containers/container';

/** A whole site, or one of its shelves. */
export interface LocationScope {
  site: string;
  /** `null` for a whole site. */
  shelf: string | null;
}

export function isInScope(
  location: Pick<ContainerLocation, 'site' | 'shelf'>,
  scope: LocationScope,
): boolean {
  return location.site === scope.site && (scope.shelf === null || location.shelf === scope.shelf);
}
