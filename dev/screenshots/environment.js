// The script runs in its own shell, without the variables that `npm run dev` gets from Firebase.
import firebaseJson from '@/firebase.json';
import { PROJECT_ID } from '@/test/helpers/emulators';

const { auth, firestore } = firebaseJson.emulators;

process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${auth.port}`;
process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${firestore.port}`;
