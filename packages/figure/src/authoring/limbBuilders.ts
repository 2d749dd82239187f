import type { ContactLimb, FreeLimb, ReachLimb } from './types';

type AimOptions = Partial<Omit<FreeLimb, 'kind' | 'swing'>>;
type ContactOptions = Partial<Omit<ContactLimb, 'kind' | 'surface' | 'x' | 'outward'>>;

const RELAXED_LIMB = { spread: 0, bend: 5, rotation: 0, endAngle: 20 };
const FLAT_CONTACT = { height: 0, turn: 0, heel: 0, edge: 0, flare: 0 };
/** `heel` of a foot that rests on its instep. */
const INSTEP_HEEL = 158;

export function aimLimb(swing: number, options: AimOptions = {}): FreeLimb {
  return { kind: 'free', swing, ...RELAXED_LIMB, ...options };
}

export function reachTo(forward: number, up: number, outward: number, flare = 0): ReachLimb {
  return { kind: 'reach', forward, up, outward, flare };
}

function createContact(
  surface: ContactLimb['surface'],
  x: number,
  outward: number,
  options?: ContactOptions,
): ContactLimb {
  return { kind: 'contact', surface, x, outward, ...FLAT_CONTACT, ...options };
}

export function plantPalm(x: number, outward: number, options?: ContactOptions): ContactLimb {
  return createContact('palm', x, outward, options);
}

export function plantForearm(x: number, outward: number, options?: ContactOptions): ContactLimb {
  return createContact('forearm', x, outward, options);
}

export function plantFoot(x: number, outward: number, options?: ContactOptions): ContactLimb {
  return createContact('foot', x, outward, options);
}

export function plantKnee(x: number, outward: number, options?: ContactOptions): ContactLimb {
  return createContact('knee', x, outward, { heel: INSTEP_HEEL, ...options });
}
