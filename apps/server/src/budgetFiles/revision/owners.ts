import { ApiError, type HouseModel, type ImportLine, type Lot } from '@progress/api';
import { addModel, listModels } from '../../budgets/models';
import type { Database, LineRow, PropertyRow } from '../../database/tables';
import type { ProjectWrite } from '../../projects/projectLock';
import { addProperties } from '../../projects/properties';
import { liveProperties } from '../../projects/propertyRows';
import { comparable } from '../../projects/uniqueNames';

/** Whose a line is: a property's, a house model's or the project's own. */
export interface Owner {
  key: string;
  name: string;
  /** Null until an owner that the file introduces is stored. */
  propertyId: string | null;
  modelId: string | null;
  /** How many items each of its lines makes, not counting lots that the file introduces. */
  items: number;
  /** A house model's budget for one lot. */
  amount: number;
}

const OWN = { propertyId: null, modelId: null, items: 1, amount: 0 };
const propertyKey = (code: string) => `property ${comparable(code)}`;
const modelKey = (name: string) => `model ${comparable(name)}`;

/** A project's properties and house models, by id and by name, with those that a file names and it lacks. */
export class Owners {
  readonly project: Owner = { ...OWN, key: '', name: '' };
  readonly newLots = new Map<Owner, Lot>();
  readonly newModels: Owner[] = [];
  private readonly known = new Map<string, Owner>();

  static async of(db: Database, projectId: string): Promise<Owners> {
    const properties = await liveProperties(db, projectId).select(['id', 'code']).execute();
    return new Owners(properties, await listModels(db, projectId));
  }

  private constructor(properties: Pick<PropertyRow, 'id' | 'code'>[], models: HouseModel[]) {
    for (const { id, code } of properties) {
      const owner = { ...OWN, key: propertyKey(code), name: code, propertyId: id };
      this.known.set(owner.key, owner).set(id, owner);
    }
    for (const { id, name, lotCount, amount } of models) {
      const owner = { ...OWN, key: modelKey(name), name, modelId: id, items: lotCount, amount };
      this.known.set(owner.key, owner).set(id, owner);
    }
  }

  byId({ propertyId, modelId }: Partial<Pick<LineRow, 'propertyId' | 'modelId'>>): Owner {
    const id = modelId ?? propertyId;
    const owner = id ? this.known.get(id) : this.project;
    if (!owner) throw new ApiError('not_found');
    return owner;
  }

  namedBy({ propertyCode, modelName }: ImportLine): Owner {
    if (propertyCode) return this.lot({ code: propertyCode, description: '' });
    return modelName ? this.model(modelName) : this.project;
  }

  /** A lot that the project already has stays as it is. */
  lot(lot: Lot): Owner {
    const key = propertyKey(lot.code);
    const known = this.known.get(key);
    if (known) return known;
    const owner = { ...OWN, key, name: lot.code };
    this.known.set(key, owner);
    this.newLots.set(owner, lot);
    if (lot.modelName) this.model(lot.modelName);
    return owner;
  }

  model(name: string): Owner {
    const key = modelKey(name);
    const known = this.known.get(key);
    if (known) return known;
    const owner = { ...OWN, key, name, items: 0 };
    this.known.set(key, owner);
    this.newModels.push(owner);
    return owner;
  }

  async storeNew(write: ProjectWrite): Promise<void> {
    for (const model of this.newModels) model.modelId = (await addModel(write, model.name)).id;
    const lots = [...this.newLots.values()].map(({ modelName, ...lot }) => ({
      ...lot,
      modelId: modelName ? this.model(modelName).modelId : null,
    }));
    if (lots.length === 0) return;
    for (const { id, code } of await addProperties(write, lots))
      this.lot({ code, description: '' }).propertyId = id;
  }
}
