import ChartLine from 'lucide-react-native/icons/chart-line';
import Cpu from 'lucide-react-native/icons/cpu';
import Globe from 'lucide-react-native/icons/globe';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Rocket from 'lucide-react-native/icons/rocket';
import SquareKanban from 'lucide-react-native/icons/square-kanban';

export const FIELD_APPEARANCES = {
  design: {icon: PenTool, color: 'coral'},
  technology: {icon: Cpu, color: 'cyan'},
  'project-management': {icon: SquareKanban, color: 'violet'},
  finance: {icon: ChartLine, color: 'mint'},
  entrepreneurship: {icon: Rocket, color: 'accent'},
  'global-office': {icon: Globe, color: 'orange'},
};
