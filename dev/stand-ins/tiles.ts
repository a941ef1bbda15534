import Fastify from 'fastify';
import sharp from 'sharp';
import { landscapeTile, TILE_PIXELS } from './landscape';

export interface TileStandIn {
  apiUrl: string;
  token: string;
  close: () => Promise<void>;
}

interface TileRequest {
  Params: Record<'z' | 'x' | 'y', string>;
  Querystring: { access_token?: string };
}

const TOKEN = 'pk.stand-in';
const MOST_ZOOM = 22;

/** Answers at Mapbox's tile path on loopback, with an invented landscape. */
export async function startTiles(): Promise<TileStandIn> {
  const server = Fastify({ forceCloseConnections: true });
  server.get<TileRequest>(
    '/styles/v1/mapbox/:style/tiles/256/:z/:x/:y',
    ({ params, query }, reply) => {
      reply.header('access-control-allow-origin', '*');
      const [z, x, y] = [parseInt(params.z), parseInt(params.x), parseInt(params.y)];
      if (query.access_token !== TOKEN) return reply.code(401).send({ message: 'Not Authorized' });
      if (!(z >= 0 && z <= MOST_ZOOM)) return reply.code(422).send({ message: 'Bad zoom' });
      if (![x, y].every((at) => at >= 0 && at < 2 ** z))
        return reply.code(404).send({ message: 'No tile' });
      const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3 } as const;
      return reply
        .type('image/jpeg')
        .header('cache-control', 'max-age=43200')
        .send(sharp(landscapeTile(z, x, y), { raw }).jpeg());
    },
  );
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return { apiUrl, token: TOKEN, close: () => server.close() };
}
