import type { LucideIcon } from 'lucide-react-native';
import Bone from 'lucide-react-native/icons/bone';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { Preference } from '@/domain/preferences';

export const PREFERENCE_ICONS: Record<Preference, LucideIcon> = {
  excludeJumping: Footprints,
  excludeFloor: PersonStanding,
  excludeWristLoad: Hand,
  excludeKneeLoad: Bone,
};
