import { seedDemo } from '../../backend/demo/seed';
import { parseConfig } from '../../backend/src/config/config';

await seedDemo(parseConfig(process.env), process.argv[2]);
