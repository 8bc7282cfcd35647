import blueprintJson from '../../content/blueprint.json';
import { getDomainId, type Blueprint, type Domain } from '../domain/content/blueprint';

export const { examCode, domains }: Blueprint = blueprintJson;
export const objectives = domains.flatMap((domain) => domain.objectives);

export function findDomainOfObjective(objectiveId: string): Domain | undefined {
  return domains.find((domain) => domain.id === getDomainId(objectiveId));
}

/** Falls back to the id for an objective that a stored result names and the blueprint lacks. */
export function getObjectiveTitle(objectiveId: string): string {
  return objectives.find(({ id }) => id === objectiveId)?.title ?? `Objective ${objectiveId}`;
}

export function getObjectiveLabel(objectiveId: string): string {
  return `${objectiveId} ${getObjectiveTitle(objectiveId)}`;
}

export function getObjectiveIdOfTopic(topic: string): string {
  const objective = objectives.find(({ topics }) => topics.some(({ name }) => name === topic));
  if (!objective) throw new RangeError(`topic "${topic}" is not in the blueprint`);
  return objective.id;
}

export function getObjectiveLabelOfTopic(topic: string): string {
  return getObjectiveLabel(getObjectiveIdOfTopic(topic));
}
