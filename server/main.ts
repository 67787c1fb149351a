import { readConfig } from './config';
import { runProgram } from './runProgram';
import { startServer } from './startServer';

runProgram(async () => startServer(readConfig(process.env)));
