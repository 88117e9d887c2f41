import {createTransform, type Transform} from 'redux-persist';
import type {Workspace} from '@ninefold/core';

interface WorkspaceRecord {
  id: string;
  workspaceId: string;
}

export type ById<Item> = Record<string, Item>;

/** Drops what belongs to a workspace that the user is no longer in. */
export function keepWorkspaces(
  byId: ById<WorkspaceRecord>,
  workspaces: Workspace[],
): void {
  for (const {id, workspaceId} of Object.values(byId)) {
    if (!workspaces.some(workspace => workspace.id === workspaceId)) {
      delete byId[id];
    }
  }
}

/**
 * Stores only as much of a slice's `byId` as fits, lowest rank first.
 * A browser holds about 5 MB in all, and Android reads 2 MB of one key.
 */
export function boundedById<Item extends {id: string}>(
  maxCharacters: number,
  rank: (item: Item) => number,
): Transform<ById<Item>, ById<Item>> {
  function bound(byId: ById<Item>): ById<Item> {
    const kept: ById<Item> = {};
    let room = maxCharacters;
    const ranked = Object.values(byId)
      .map(item => ({item, place: rank(item)}))
      .sort((a, b) => a.place - b.place);
    for (const {item} of ranked) {
      room -= JSON.stringify(item).length;
      if (room < 0) {
        break;
      }
      kept[item.id] = item;
    }
    return kept;
  }
  return createTransform(bound, null, {whitelist: ['byId']});
}
