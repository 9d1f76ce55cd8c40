import { onHermes } from './onHermes';
import { ringSale } from '../steps';

onHermes(async app => {
  await app.launch();
  await ringSale(app, '45');
  return app.textOf('today-revenue');
});
