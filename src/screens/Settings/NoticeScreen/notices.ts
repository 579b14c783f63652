import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenLine from 'lucide-react-native/icons/pen-line';
import Smartphone from 'lucide-react-native/icons/smartphone';

/** The sections of each notice, in order. `textKey` names a table with `title` and `body`. */
export const NOTICE_SECTIONS = {
  officialInfo: [
    { icon: Landmark, textKey: 'settings.officialInfo.unofficial' },
    { icon: BookOpenCheck, textKey: 'settings.officialInfo.sources' },
    { icon: Gauge, textKey: 'settings.officialInfo.estimates' },
    { icon: PenLine, textKey: 'settings.officialInfo.questions' },
    { icon: ListChecks, textKey: 'settings.officialInfo.credit' },
  ],
  privacy: [
    { icon: EyeOff, textKey: 'settings.privacy.tracking' },
    { icon: Smartphone, textKey: 'settings.privacy.storage' },
    { icon: Hash, textKey: 'settings.privacy.installId' },
    { icon: CloudUpload, textKey: 'settings.privacy.backups' },
  ],
} as const;
