import {dequal} from 'dequal';
import {useRef} from 'react';

/** Like zustand's `useShallow`, for a nested result or a long array: the previous result is returned while it is equal. */
export function useDeepEqual<State, Value>(selector: (state: State) => Value) {
  const resultRef = useRef<{value: Value}>(null);

  return (state: State): Value => {
    const value = selector(state);
    if (!resultRef.current || !dequal(resultRef.current.value, value)) {
      resultRef.current = {value};
    }
    return resultRef.current.value;
  };
}
