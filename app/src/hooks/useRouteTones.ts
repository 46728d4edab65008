import { useIsDark } from '@/hooks/useThemeColor'
import { routeTones } from '@/utils/routeTones'

export const useRouteTones = (color: string) => routeTones(color, useIsDark())
