import { ApiError } from '../ApiError.js';

/**
 * A recipe that may not be served. `reason` is 'allergen', 'diet', 'medicine', 'condition' or
 * 'failed', and `foods` names the ingredients to blame.
 */
export class RefusedRecipe extends ApiError {
  constructor(reason, foods = []) {
    super(reason === 'failed' ? 'unreadableReply' : 'noSafeMeal');
    this.reason = reason;
    this.foods = foods;
  }
}
