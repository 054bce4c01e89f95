import {Router} from 'express';
import type pg from 'pg';
import {queryRows} from '../database/pool.js';

export function createHealthRouter(pool: pg.Pool): Router {
  return Router().get('/health', async (_request, response) => {
    // Reads a table, so that a database without migrations is unhealthy too.
    await queryRows(pool, 'SELECT 1 FROM card_catalog');
    response.set('Cache-Control', 'no-store').json({status: 'ok'});
  });
}
