import { createContext, type ComponentType } from 'react';
import type { SelectionBarProps } from './selection';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export interface ComingUpProps {
  fund: ShownFund;
  isOpen: boolean;
  onPress(): void;
}

/** Parts of the first screens that a browser loads with the rarer ones, after the first figures. */
export interface LateParts {
  NeedsAttention: ComponentType;
  ComingUp: ComponentType<ComingUpProps>;
  SelectionBar: ComponentType<SelectionBarProps>;
  FundTarget: ComponentType<{ fund: ShownFund }>;
}

export const LatePartsContext = createContext<LateParts | undefined>(undefined);
