import { createCommands } from './commands';
import { createRepository, type RepositoryDependencies } from './repository';
import { createSender, type SenderDependencies } from './sender';

export type OutboxDependencies = RepositoryDependencies & Omit<SenderDependencies, 'repository'>;

export function createOutbox(dependencies: OutboxDependencies) {
  const repository = createRepository(dependencies);
  const sender = createSender({ ...dependencies, repository });
  const commands = createCommands({
    ...dependencies,
    repository,
    getUserId: () => dependencies.getCredentials()?.userId,
  });
  return {
    ...commands,
    load: repository.load,
    flushQueue: sender.flushQueue,
    holdItem: sender.holdItem,
    itemStore: repository.store,
    senderStore: sender.store,
  };
}
