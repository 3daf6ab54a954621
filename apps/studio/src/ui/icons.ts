// One line for each icon: importing from the package's root would bundle all of them.
export type { LucideIcon } from 'lucide-react-native';
export { default as ChevronLeft } from 'lucide-react-native/icons/chevron-left';
export { default as CircleAlert } from 'lucide-react-native/icons/circle-alert';
export { default as Clapperboard } from 'lucide-react-native/icons/clapperboard';
export { default as CloudOff } from 'lucide-react-native/icons/cloud-off';
export { default as EllipsisVertical } from 'lucide-react-native/icons/ellipsis-vertical';
export { default as Film } from 'lucide-react-native/icons/film';
export { default as Info } from 'lucide-react-native/icons/info';
export { default as LogOut } from 'lucide-react-native/icons/log-out';
export { default as Pencil } from 'lucide-react-native/icons/pencil';
export { default as Plus } from 'lucide-react-native/icons/plus';
export { default as SearchX } from 'lucide-react-native/icons/search-x';
export { default as Terminal } from 'lucide-react-native/icons/terminal';
export { default as UserRound } from 'lucide-react-native/icons/user-round';
export { default as X } from 'lucide-react-native/icons/x';
