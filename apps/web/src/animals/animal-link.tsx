import { animalName } from '@stockbook/domain/animals/tags';
import { EAR_TAG_PATH } from '@stockbook/domain/look/shapes';
import { TAG_PLASTIC } from '@stockbook/domain/look/tag-colours';
import type { Animal } from '@stockbook/domain/model/animal';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useSetup } from '../farms/farm-context';
import { farmPath } from '../shell/paths';

export function AnimalLink({
  animal,
  className,
}: {
  animal: Animal;
  className?: string;
}): ReactElement {
  return (
    <Link className={className} to={farmPath(useSetup().farm.id, `animals/${animal.id}`)}>
      {animal.vidColour && (
        <svg aria-hidden className="icon" viewBox="0 0 64 64">
          <path
            d={EAR_TAG_PATH}
            fill={TAG_PLASTIC[animal.vidColour]}
            fillRule="evenodd"
            stroke="currentColor"
            strokeWidth={2}
          />
        </svg>
      )}{' '}
      {animalName(animal)}
    </Link>
  );
}
