import { exitWith } from '../failure';
import { catalogCommand } from './command';

// npm runs scripts in the project's root, but paths are typed from where the operator stands.
catalogCommand(process.argv.slice(2), process.env.INIT_CWD ?? '.').then(console.log, exitWith);
