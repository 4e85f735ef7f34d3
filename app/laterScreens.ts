// Every screen but Today. On the web they are a file of their own, fetched after it shows.
export { CorrectionEditor } from './forms/CorrectionEditor';
export { RotationEditor } from './forms/RotationEditor';
export { ShiftEditor } from './forms/ShiftEditor';
export { TemplateEditor } from './forms/TemplateEditor';
export { Hours } from './pages/Hours';
export { Import } from './pages/Import';
export { Paywall } from './pages/Paywall';
export { Schedule } from './pages/Schedule';
export { Settings } from './tabs/Settings';
export { Templates } from './tabs/Templates';
