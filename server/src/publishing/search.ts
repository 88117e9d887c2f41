import type {WorkerDatabase} from '../jobs/workerDatabase';
import type {
  AccountAccess,
  LivePost,
  NetworkPublisher,
  Sighting,
} from '../networks/publisher';
import {allResults, mapResult, type NetworkResult} from '../networks/result';
import {doubtOf, type Finding} from './decide/afterCheck';
import {findOtherSenders} from './store/findOtherSenders';
import type {Turn} from './turn';

/** Looks for a post in doubt, and tells it from other posts of ours that look the same. */
export async function search(
  database: WorkerDatabase,
  network: NetworkPublisher,
  access: AccountAccess,
  turn: Turn,
): Promise<NetworkResult<Finding>> {
  const lookFor = (post: Turn['post']): Promise<NetworkResult<Sighting>> =>
    network.check(
      access,
      post.caption,
      post.prepared ?? {},
      new Date(doubtOf(post).since),
    );

  const seen = await lookFor(turn.post);
  if (!seen.ok || seen.value.matches.length === 0) {
    return seen;
  }
  // Read after the network's list, as every call is recorded before it is sent.
  const others = await database.run(db =>
    findOtherSenders(db, turn, seen.value.matches),
  );
  const matches = seen.value.matches.filter(match => !isAmong(match, others));
  const unnamed = others.filter(other => other.externalPostId === null);
  const theirs = await allResults(
    matches.length > 0 ? unnamed.map(lookFor) : [],
  );
  return mapResult(theirs, sightings => ({
    ...seen.value,
    matches,
    isContested: sightings.some(sighting =>
      matches.some(match => isAmong(match, sighting.matches)),
    ),
  }));
}

function isAmong(
  {externalPostId}: LivePost,
  list: {externalPostId: string | null}[],
): boolean {
  return list.some(item => item.externalPostId === externalPostId);
}
