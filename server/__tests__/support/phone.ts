import { COLLECTION_NAMES } from '@meal-prep/core/records/collections';
import { syncOnce } from '@meal-prep/core/sync/client';
import { Replica } from '@meal-prep/core/sync/replica';

/** Reaches the real handlers with no socket. */
export const sendTo =
  (server, token) =>
  async ({ method, path, body }) => {
    const headers = { authorization: `Bearer ${token}` };
    const answer = await server.api.inject({ method, url: path, payload: body, headers });
    return { status: answer.statusCode, body: answer.json() };
  };

/** The app's own replica and sync, on a disk that outlives a restart. */
export class Phone {
  disk = new Map();
  clock = 1_000_000;
  replica: Replica;

  constructor(
    readonly installId: string,
    public send
  ) {
    this.restart();
  }

  restart() {
    const { disk } = this;
    const replica = new Replica({
      names: () => [...disk.keys()],
      read: (name, schema) => schema.safeParse(JSON.parse(disk.get(name) ?? 'null')).data,
      write: async (values) => {
        if (replica !== this.replica) return false;
        for (const [name, value] of values) disk.set(name, JSON.stringify(value));
        return true;
      },
    });
    this.replica = replica;
  }

  edit(id, set, collection = 'shopping-items') {
    return this.replica.edit([{ collection, id, set }], this.clock, this.installId);
  }

  sync(send = this.send) {
    return syncOnce(this.replica, send);
  }

  entry(id, collection = 'shopping-items') {
    return this.replica.entries(collection).find(({ record }) => record.id === id);
  }

  records() {
    return Object.fromEntries(
      COLLECTION_NAMES.flatMap((name) =>
        this.replica.entries(name).map(({ record }) => [`${name}/${record.id}`, record])
      )
    );
  }
}
