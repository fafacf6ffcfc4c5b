import type { CompleteProfile } from '../complete-profile'
import { ANATOMY } from './anatomy'
import { ANESTHESIOLOGY } from './anesthesiology'
import { ANGIOLOGY } from './angiology'
import { BIOCHEMISTRY } from './biochemistry'
import { CARDIAC_SURGERY } from './cardiac-surgery'
import { CARDIOLOGY } from './cardiology'
import { CHILD_ADOLESCENT_PSYCHIATRY } from './child-adolescent-psychiatry'
import { CLINICAL_PHARMACOLOGY } from './clinical-pharmacology'
import { DERMATOLOGY } from './dermatology'
import { ENDOCRINOLOGY_DIABETOLOGY } from './endocrinology-diabetology'
import { FORENSIC_MEDICINE } from './forensic-medicine'
import { GASTROENTEROLOGY } from './gastroenterology'
import { GENERAL_PRACTICE } from './general-practice'
import { GENERAL_SURGERY } from './general-surgery'
import { GYNECOLOGY_OBSTETRICS } from './gynecology-obstetrics'
import { HEMATOLOGY_ONCOLOGY } from './hematology-oncology'
import { HUMAN_GENETICS } from './human-genetics'
import { HYGIENE_ENVIRONMENTAL_MEDICINE } from './hygiene-environmental-medicine'
import { INFECTIOUS_DISEASES } from './infectious-diseases'
import { INTERNAL_MEDICINE } from './internal-medicine'
import { LABORATORY_MEDICINE } from './laboratory-medicine'
import { MICROBIOLOGY_VIROLOGY } from './microbiology-virology'
import { NEPHROLOGY } from './nephrology'
import { NEUROLOGY } from './neurology'
import { NEUROPATHOLOGY } from './neuropathology'
import { NEUROSURGERY } from './neurosurgery'
import { NUCLEAR_MEDICINE } from './nuclear-medicine'
import { OCCUPATIONAL_MEDICINE } from './occupational-medicine'
import { OPHTHALMOLOGY } from './ophthalmology'
import { ORAL_MAXILLOFACIAL_SURGERY } from './oral-maxillofacial-surgery'
import { ORTHOPEDICS_TRAUMA_SURGERY } from './orthopedics-trauma-surgery'
import { OTORHINOLARYNGOLOGY } from './otorhinolaryngology'
import { PATHOLOGY } from './pathology'
import { PEDIATRIC_SURGERY } from './pediatric-surgery'
import { PEDIATRICS } from './pediatrics'
import { PHARMACOLOGY_TOXICOLOGY } from './pharmacology-toxicology'
import { PHONIATRICS_PEDIATRIC_AUDIOLOGY } from './phoniatrics-pediatric-audiology'
import { PHYSICAL_REHABILITATION_MEDICINE } from './physical-rehabilitation-medicine'
import { PHYSIOLOGY } from './physiology'
import { PLASTIC_SURGERY } from './plastic-surgery'
import { PSYCHIATRY_PSYCHOTHERAPY } from './psychiatry-psychotherapy'
import { PSYCHOSOMATIC_MEDICINE } from './psychosomatic-medicine'
import { PUBLIC_HEALTH } from './public-health'
import { PULMONOLOGY } from './pulmonology'
import { RADIATION_ONCOLOGY } from './radiation-oncology'
import { RADIOLOGY } from './radiology'
import { RHEUMATOLOGY } from './rheumatology'
import { THORACIC_SURGERY } from './thoracic-surgery'
import { TRANSFUSION_MEDICINE } from './transfusion-medicine'
import { UROLOGY } from './urology'
import { VASCULAR_SURGERY } from './vascular-surgery'
import { VISCERAL_SURGERY } from './visceral-surgery'

/** All ratings and traits are model-written estimates, not survey data. */
export const SPECIALTY_PROFILES: readonly CompleteProfile[] = [
	ANATOMY,
	ANESTHESIOLOGY,
	ANGIOLOGY,
	BIOCHEMISTRY,
	CARDIAC_SURGERY,
	CARDIOLOGY,
	CHILD_ADOLESCENT_PSYCHIATRY,
	CLINICAL_PHARMACOLOGY,
	DERMATOLOGY,
	ENDOCRINOLOGY_DIABETOLOGY,
	FORENSIC_MEDICINE,
	GASTROENTEROLOGY,
	GENERAL_PRACTICE,
	GENERAL_SURGERY,
	GYNECOLOGY_OBSTETRICS,
	HEMATOLOGY_ONCOLOGY,
	HUMAN_GENETICS,
	HYGIENE_ENVIRONMENTAL_MEDICINE,
	INFECTIOUS_DISEASES,
	INTERNAL_MEDICINE,
	LABORATORY_MEDICINE,
	MICROBIOLOGY_VIROLOGY,
	NEPHROLOGY,
	NEUROLOGY,
	NEUROPATHOLOGY,
	NEUROSURGERY,
	NUCLEAR_MEDICINE,
	OCCUPATIONAL_MEDICINE,
	OPHTHALMOLOGY,
	ORAL_MAXILLOFACIAL_SURGERY,
	ORTHOPEDICS_TRAUMA_SURGERY,
	OTORHINOLARYNGOLOGY,
	PATHOLOGY,
	PEDIATRIC_SURGERY,
	PEDIATRICS,
	PHARMACOLOGY_TOXICOLOGY,
	PHONIATRICS_PEDIATRIC_AUDIOLOGY,
	PHYSICAL_REHABILITATION_MEDICINE,
	PHYSIOLOGY,
	PLASTIC_SURGERY,
	PSYCHIATRY_PSYCHOTHERAPY,
	PSYCHOSOMATIC_MEDICINE,
	PUBLIC_HEALTH,
	PULMONOLOGY,
	RADIATION_ONCOLOGY,
	RADIOLOGY,
	RHEUMATOLOGY,
	THORACIC_SURGERY,
	TRANSFUSION_MEDICINE,
	UROLOGY,
	VASCULAR_SURGERY,
	VISCERAL_SURGERY,
]
