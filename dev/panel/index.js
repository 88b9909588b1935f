import {createRoot} from 'react-dom/client';
import {DevPanel} from './dev_panel';
import './panel.css';

document.title = 'Tuckleaf developer panel';
createRoot(document.getElementById('root')).render(<DevPanel />);
