/** The address of the operator's privacy policy, or null when the build has none. */
import { createContext } from 'react';

export const PrivacyPolicyContext = createContext<string | null>(null);
